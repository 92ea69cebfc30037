import { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { PillChoice } from '../../components/Pills';
import { Words } from '../../components/Words';
import {
  SETTING_NAMES,
  SETTING_OPTIONS,
  SettingName,
  Settings,
} from '../../state/settings';
import { database, useSettings, useStrings } from '../../state/stores/data';
import { Notices, Page } from '../Page';
import { BackupButtons } from './BackupButtons';

type Option = Settings[SettingName];

export function SettingsScreen(): ReactElement {
  const words = useStrings().settings;
  const settings = useSettings();
  const nameOf = (name: SettingName, option: Option): string => {
    if (typeof option !== 'number') {
      return words.options[`${option}`];
    }
    return name === 'fractionDenominator' ? `1/${option}` : String(option);
  };
  return (
    <Page title={words.title}>
      <ScrollView contentContainerStyle={styles.settings}>
        {SETTING_NAMES.map(name => (
          <View key={name}>
            <Words bold size={14} tone="muted">
              {words.names[name]}
            </Words>
            <PillChoice<Option>
              testID={`setting-${name}`}
              label={words.names[name]}
              options={SETTING_OPTIONS[name]}
              chosen={settings[name]}
              nameOf={option => nameOf(name, option)}
              onChoose={option => database.setSettings({ [name]: option })}
            />
          </View>
        ))}
        <BackupButtons />
        <Words size={13} tone="muted">
          {words.privacy}
        </Words>
      </ScrollView>
      <Notices />
    </Page>
  );
}

const styles = StyleSheet.create({ settings: { gap: 12, padding: 12 } });
