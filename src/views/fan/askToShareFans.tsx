import { OptionsDialog } from '../../components/dialogs/OptionsDialog';
import { fanLaws } from '../../state/panels/fan/fanLaws/form';
import { JOB_WORDS } from '../../state/panels/fan/job/words';
import { outlets } from '../../state/panels/fan/outlets/form';
import { fanRows } from '../../state/panels/fan/report/csv';
import { REPORT_WORDS } from '../../state/panels/fan/report/words';
import { currentStrings } from '../../state/stores/data';
import { fanJob } from '../../state/stores/fan';
import { isFan, savedFan } from '../../state/stores/reports';
import { savedItem } from '../../state/stores/saving';
import { closeDialog, showDialog } from '../DialogScreen';
import { afterUpdating } from '../saving/askToUpdate';
import { shareCsv, shareOutlets, sharePdf } from './shareReports';

/** Fans go into the file in the order of their names, with AHU-2 before AHU-10. */
function askHow(ids: readonly string[]): void {
  const { language } = currentStrings();
  const words = JOB_WORDS[language];
  const sortKey = (name: string): string =>
    name.toLowerCase().replace(/\d+/g, number => number.padStart(9, '0'));
  const items = ids
    .flatMap(id => savedItem(id) ?? [])
    .filter(isFan)
    .map(item => ({ item, key: sortKey(item.name) }))
    .sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)))
    .map(({ item }) => item);
  const fans = items.map(item => () => savedFan(item));
  const [project, ...others] = new Set(
    items.map(({ details }) => details.project),
  );
  const title =
    (others.length === 0 && project) || REPORT_WORDS[language].allFans;
  const hasOutlets = items.some(({ sheets }) =>
    sheets.some(
      ({ form, columns }) => form === outlets.id && columns.length > 0,
    ),
  );
  showDialog(
    <OptionsDialog
      title={words.shareFans(fans.length)}
      onClose={closeDialog}
      options={[
        {
          testID: 'share-pdf',
          label: words.pdf,
          filled: true,
          onPress: () => sharePdf(title, fans, true),
        },
        {
          testID: 'share-csv',
          label: words.spreadsheet,
          onPress: () => shareCsv(title, fans, fanRows),
        },
        hasOutlets && {
          testID: 'share-outlets',
          label: words.outletsSpreadsheet,
          onPress: () => shareOutlets(title, fans),
        },
      ]}
    />,
  );
}

export const askToShareFans = (ids: readonly string[]): void =>
  afterUpdating(ids.includes(fanJob().saved?.id ?? '') ? [fanLaws] : [], () =>
    askHow(ids),
  );
