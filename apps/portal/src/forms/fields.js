import {
  isEmail,
  isName,
  isOtp,
  isPassword,
  NAME_MAX_LENGTH,
  PASSWORD_MIN_LENGTH,
  passwordSchema,
} from '@secops/core/accounts/rules.js';

export const ROLE_NAMES = { viewer: 'Viewer', member: 'Member', admin: 'Admin' };

const PASSWORD_RULE = `Use ${PASSWORD_MIN_LENGTH} to ${passwordSchema.maxLength} characters.`;

export const nameField = (name, label) => ({
  name,
  label,
  validate: (text) => isName(text) || `Enter a name of up to ${NAME_MAX_LENGTH} characters.`,
});

export const requiredField = (name, label, more) => ({
  name,
  label,
  validate: (text) => text.trim() !== '' || 'Fill this in.',
  ...more,
});

export const emailField = {
  name: 'email',
  label: 'E-mail',
  type: 'email',
  autoComplete: 'username',
  validate: (text) => isEmail(text) || 'Enter an address such as ada@example.com.',
};

export const newPasswordField = {
  name: 'password',
  label: 'Password',
  type: 'password',
  autoComplete: 'new-password',
  helperText: PASSWORD_RULE,
  validate: (text) => isPassword(text) || PASSWORD_RULE,
};

export const codeField = {
  name: 'code',
  label: 'One-time code',
  autoComplete: 'one-time-code',
  slotProps: { htmlInput: { inputMode: 'numeric' } },
  validate: (text) => isOtp(text) || 'Enter the 6 digits that your authenticator app shows.',
};

export const roleField = {
  name: 'role',
  label: 'Role',
  choices: ROLE_NAMES,
  helperText: 'A Viewer reads, a Member also acts on alerts, an Admin also manages the portal.',
};
