import { useTransition } from 'react';
import { Button } from '../../ui/Button.tsx';
import { reportUnsaved } from '../frame/report-unsaved.ts';

interface Props {
  label: string;
  /** Without one, the button is disabled. */
  onSubmit: (() => Promise<void> | void) | undefined;
}

/** Takes no second tap while the first is being stored, and says so if that fails. */
export function SubmitButton({ label, onSubmit }: Props) {
  const [busy, begin] = useTransition();
  const submit = async () => onSubmit?.();
  return (
    <Button
      label={label}
      disabled={!onSubmit}
      busy={busy}
      onPress={() => begin(() => submit().catch(reportUnsaved))}
    />
  );
}
