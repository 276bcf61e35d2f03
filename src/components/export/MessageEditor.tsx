import { useState } from 'react';

import { usePlatform } from '../PlatformContext';
import { Button, Notice, TextField } from '../ui';

interface MessageEditorProps {
  message: string;
  hint: string;
  onChange(message: string): void;
}

/** Offers Copy because some share targets drop the text that accompanies a file. */
export function MessageEditor({ message, hint, onChange }: MessageEditorProps) {
  const { clipboard } = usePlatform();
  const [copyResult, setCopyResult] = useState<{ message: string; isCopied: boolean }>();
  const currentResult = copyResult?.message === message ? copyResult : undefined;

  const copyMessage = () =>
    clipboard.copyText(message).then(
      () => setCopyResult({ message, isCopied: true }),
      () => setCopyResult({ message, isCopied: false }),
    );

  return (
    <>
      <TextField label="Message" hint={hint} multiline value={message} onChangeText={onChange} />
      <Button
        label={currentResult?.isCopied ? 'Copied' : 'Copy message'}
        icon={currentResult?.isCopied ? 'checkmark' : 'copy-outline'}
        variant="secondary"
        onPress={copyMessage}
      />
      {currentResult?.isCopied === false && (
        <Notice tone="error" message="The message couldn’t be copied. Select its text instead." />
      )}
    </>
  );
}
