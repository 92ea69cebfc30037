import { ReactElement } from 'react';
import { TextButton } from '../../components/Button';
import { MessageCard } from '../../components/form/MessageCard';
import { useAnnouncement } from '../../components/useAnnouncement';
import { fanLaws } from '../../state/panels/fan/fanLaws/form';
import { carryTrouble } from '../../state/panels/fan/job/job';
import { JOB_WORDS } from '../../state/panels/fan/job/words';
import { useSettings, useStrings } from '../../state/stores/data';
import { useJob } from '../../state/stores/jobs';
import { askAndCarry } from './questions';

export function CarryWarning(): ReactElement | null {
  const words = JOB_WORDS[useStrings().language];
  const settings = useSettings();
  const id = useJob(fanLaws, job => carryTrouble(job, settings));
  const [headline = '', advice = ''] = id ? words[id] : [];
  useAnnouncement(headline, id);
  return (
    id && (
      <MessageCard
        message={{ id, tone: 'amber', headline, advice }}
        trailing={
          id === 'traverseChanged' && (
            <TextButton
              testID="carry"
              label={words.update}
              onPress={askAndCarry}
            />
          )
        }
      />
    )
  );
}
