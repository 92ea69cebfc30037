import { ReactNode } from 'react';
import { TextButton } from '../../components/Button';
import { MessageCard } from '../../components/form/MessageCard';
import { Remark } from '../../components/form/Remark';
import { useAnnouncement } from '../../components/useAnnouncement';
import { fanLaws } from '../../state/panels/fan/fanLaws/form';
import { sourceOf } from '../../state/panels/fan/job/link';
import { troubleWith } from '../../state/panels/fan/job/steps';
import { JOB_WORDS } from '../../state/panels/fan/job/words';
import { useSettings, useStrings } from '../../state/stores/data';
import { showTab, useJob } from '../../state/stores/jobs';

/** Says where a Now value comes from, or what is wrong there. */
export function SourceNote({ id }: { readonly id: 'cfm1' | 'sp1' }): ReactNode {
  const { language } = useStrings();
  const words = JOB_WORDS[language];
  const settings = useSettings();
  const source = useJob(fanLaws, job => sourceOf(job, id));
  const trouble = useJob(
    fanLaws,
    job => source && troubleWith(job, source, settings),
  );
  const [headline = '', advice = ''] = (trouble ? words[trouble] : []).map(
    text => text.replace('{names}', source?.form.words[language].name ?? ''),
  );
  useAnnouncement(headline, trouble);
  if (!source) {
    return null;
  }
  const { id: tab } = source.form;
  return trouble ? (
    <MessageCard
      message={{ id: trouble, tone: 'amber', headline, advice }}
      trailing={
        <TextButton
          testID={`open-source-${id}`}
          label={words.open}
          onPress={() => showTab('fan', tab)}
        />
      }
    />
  ) : (
    <Remark text={words.follows[tab as keyof typeof words.follows]} />
  );
}
