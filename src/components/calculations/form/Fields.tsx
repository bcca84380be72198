import { asGiven } from '@quoin/contract/calcDigits';
import type { Figure } from '@quoin/contract/calcFigure';
import { inputGroups, isShown } from '@quoin/contract/calcInputs';
import type { CalcLink } from '@quoin/contract/calcLinks';
import { fieldsOf, isTable } from '@quoin/contract/calcTables';
import type { CalcInput } from '@quoin/contract/calculations';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Column } from '@/components/Layout';
import { SectionLabel } from '@/components/SectionLabel';
import { formatForTyping } from '@/lib/numbers';
import { Figures } from '../figure/Figures';
import { valueText } from '../wording';
import { InputField } from './InputField';
import { LinkedField } from './LinkedField';
import { ANY_INPUT, LinkSheets } from './LinkSheets';
import { SectionField } from './SectionField';
import { TableField } from './TableField';
import type { Editing } from './useInputsForm';

const STALE_OPACITY = 0.4;

interface FieldsProps {
  editing: Editing;
  figure: Figure | undefined;
}

/** The drawing, and every input under its heading. */
export function Fields({ editing, figure }: FieldsProps) {
  const { form, inputs, errors, preview, sources } = editing;
  const [linking, setLinking] = useState<string>();
  const before = fieldsOf(editing.start);
  const canLink = sources.offered.length > 0;

  function unlink(link: CalcLink) {
    editing.setLinks(form.links.filter((one) => one !== link));
    // An input that loses its last link goes on from the figure that it had.
    editing.type({ [link.input]: formatForTyping(asGiven(link.value)) });
  }

  /** Together, since one new load beside an old one is a case that never was. */
  const renewAll = () => editing.setLinks(form.links.map((link) => sources.renewed(link) ?? link));

  function renderField(field: CalcInput) {
    const { key } = field;
    const was = before.find((one) => one.key === key);
    const error = errors[key];
    const isChanged = was && (was.value !== field.value || Boolean(error));
    const frame = { field, error, changed: isChanged && `Was ${valueText(was)}` };
    const links = form.links.filter(({ input }) => input === key);

    if (links.length > 0) {
      const linked = { links, renewed: sources.renewed, onRenew: renewAll, onUnlink: unlink };
      return <LinkedField key={key} {...frame} {...linked} onAdd={() => setLinking(key)} />;
    }
    if (key === 'section') return <SectionField key={key} {...frame} editing={editing} />;
    return (
      <InputField
        key={key}
        {...frame}
        text={form.typed[key] ?? ''}
        onType={editing.type}
        onLink={canLink && field.load ? setLinking : undefined}
      />
    );
  }

  const drawing = figure && (
    <View aria-hidden={!preview.answer} style={!preview.answer && { opacity: STALE_OPACITY }}>
      <Figures figures={[figure]} />
    </View>
  );
  const shown = inputs.filter((input) => isShown(input, form.typed));

  return (
    <>
      {drawing}
      {inputGroups(shown).map((group) => (
        <Column key={group.title} gap="lg">
          <SectionLabel>{group.title}</SectionLabel>
          {group.inputs.map((input) =>
            isTable(input) ? (
              <TableField
                key={input.key}
                input={input}
                editing={editing}
                drawing={drawing}
                renderField={renderField}
              />
            ) : (
              renderField(input)
            ),
          )}
        </Column>
      ))}
      {canLink && (
        <Button
          variant="quiet"
          icon="link"
          label="Link any other input"
          onPress={() => setLinking(ANY_INPUT)}
        />
      )}
      {linking && (
        <LinkSheets
          inputKey={linking}
          fields={fieldsOf(shown)}
          links={form.links}
          sources={sources.offered}
          onLink={(added) => editing.setLinks([...form.links, ...added])}
          onClose={() => setLinking(undefined)}
        />
      )}
    </>
  );
}
