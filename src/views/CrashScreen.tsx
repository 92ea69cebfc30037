import { useNavigation, useRoute } from '@react-navigation/native';
import { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { ReactElement } from 'react';
import { ErrorBoundary, FallbackProps } from 'react-error-boundary';
import { TextButton } from '../components/Button';
import { EmptyState } from '../components/lists/EmptyState';
import { resetCalculator } from '../state/stores/calculator';
import { useStrings } from '../state/stores/data';

import { Page } from './Page';
import { Routes } from './routes';

function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { appName, crash } = useStrings();
  const navigation = useNavigation<NativeStackNavigationProp<Routes>>();
  const { name } = useRoute();

  // The calculator has no screen to go back to, so it starts afresh.
  function recover(): void {
    if (name === 'Calculator') {
      resetCalculator();
      resetErrorBoundary();
      return;
    }

    navigation.popTo('Calculator');
  }

  return (
    <Page exit="none" title={appName}>
      <EmptyState icon="alert" title={crash.title} hint={crash.advice}>
        <TextButton
          testID="recover"
          filled
          label={crash.recover}
          onPress={recover}
        />
      </EmptyState>
    </Page>
  );
}

/** Keeps a crash within its own screen. */
export const crashGuard = (props: {
  readonly children: ReactElement;
}): ReactElement => (
  <ErrorBoundary FallbackComponent={CrashScreen}>
    {props.children}
  </ErrorBoundary>
);
