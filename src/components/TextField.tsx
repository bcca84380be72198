import { FieldFrame } from './FieldFrame';
import { InputBox, type InputBoxProps } from './InputBox';

export function TextField(props: InputBoxProps) {
  const { label, help, error, changed } = props;
  return (
    <FieldFrame label={label} help={help} error={error} changed={changed}>
      <InputBox {...props} />
    </FieldFrame>
  );
}
