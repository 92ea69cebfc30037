import { memo, ReactElement } from 'react';
import { View } from 'react-native';
import { Choice } from '../../state/forms/define/choice';
import { Form } from '../../state/forms/define/form';
import { labelOf } from '../../state/forms/present/names';
import { useStrings } from '../../state/stores/data';
import { PillChoice } from '../Pills';
import { Words } from '../Words';

interface Props {
  readonly form: Form;
  readonly choice: Choice;
  readonly chosen: string | undefined;
  readonly onChoose: (id: string, option: string) => void;
}

export const ChoiceRow = memo(
  ({
    form,
    choice: { id, options },
    chosen,
    onChoose,
  }: Props): ReactElement => {
    const strings = useStrings();
    const label = labelOf(form, id, strings);
    // A choice that heads a form or a fold needs no heading of its own.
    const heads = form.layout.some((block, index) => {
      const [first] =
        block.type === 'fold' ? block.blocks : index === 0 ? [block] : [];
      return first?.type === 'choice' && first.choice.id === id;
    });
    return (
      <View>
        {!heads && (
          <Words aria-hidden bold size={13} tone="muted">
            {label}
          </Words>
        )}
        <PillChoice
          testID={`choice-${id}`}
          label={label}
          options={options}
          chosen={chosen}
          nameOf={option => labelOf(form, option, strings)}
          onChoose={option => onChoose(id, option)}
        />
      </View>
    );
  },
);
