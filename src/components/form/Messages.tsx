import { ReactElement } from 'react';
import { Message } from '../../state/forms/present/messages';
import { nameOf } from '../../state/forms/present/names';
import { useStrings } from '../../state/stores/data';
import { Tappable, TextButton } from '../Button';
import { Fitted } from '../Fitted';
import { PartProps } from './actions';
import { MessageCard } from './MessageCard';

const CENTRED = { justifyContent: 'center', alignItems: 'flex-end' } as const;

export function Messages({
  view: { form, answers },
  actions,
  messages,
}: PartProps & { readonly messages: readonly Message[] }): ReactElement[] {
  const strings = useStrings();
  return messages.map(message => {
    const { id, meter = '', tone } = message;
    const figure = answers?.results.get(meter)?.text;
    const trailing = figure ? (
      <Tappable
        testID={`field-${meter}`}
        label={`${nameOf(form, meter, strings)}: ${figure}`}
        onPress={() => actions.openResult(meter)}
        style={CENTRED}
      >
        <Fitted
          bold
          size={22}
          width={110}
          tone={tone === 'good' ? 'blue' : tone}
        >
          {figure}
        </Fitted>
      </Tappable>
    ) : (
      id === 'replaced' && (
        <TextButton
          testID="undo-replaced"
          label={strings.common.undo}
          onPress={actions.undoReplaced}
        />
      )
    );
    return (
      <MessageCard
        key={id}
        message={message}
        trailing={trailing}
        share={answers?.solution.values.get(meter)?.toNumber()}
      />
    );
  });
}
