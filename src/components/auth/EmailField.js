import { TextField } from '../ui';

export function EmailField(props) {
  return (
    <TextField
      name="email"
      label="Email"
      placeholder="you@example.com"
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
