import { useState, type ReactElement } from 'react';

import { ActionButton } from '../../ui/ActionButton';
import { TextField } from '../../ui/TextField';

export function PasswordForm({ onSubmit }: { onSubmit: (password: string) => void }): ReactElement {
  const [password, setPassword] = useState('');
  return (
    <>
      <TextField
        secureTextEntry
        label="PDF password"
        autoCapitalize="none"
        autoCorrect={false}
        value={password}
        onChange={setPassword}
        onSubmitEditing={() => onSubmit(password)}
      />
      <ActionButton
        label="Unlock"
        variant="secondary"
        isDisabled={password === ''}
        onPress={() => onSubmit(password)}
      />
    </>
  );
}
