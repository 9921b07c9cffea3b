export const PASSWORD_MIN_LENGTH = 12;
export const NAME_MAX_LENGTH = 100;

// The schemas accept the spaces that keyboards and pasting add; readers strip them.
export const emailSchema = {
  type: 'string',
  maxLength: 254,
  pattern: '^\\s*[^\\s@\\x00-\\x1f]+@[^\\s@.\\x00-\\x1f]+(\\.[^\\s@.\\x00-\\x1f]+)+\\s*$',
};
export const passwordSchema = { type: 'string', minLength: PASSWORD_MIN_LENGTH, maxLength: 200 };
export const otpSchema = { type: 'string', maxLength: 20, pattern: '^\\s*(\\d\\s*){6}$' };

// Names appear in the audit trail, where a direction control could pass one person off as another.
const HIDDEN = '\\x00-\\x1f\\x7f\\u202a-\\u202e\\u2066-\\u2069';
export const nameSchema = {
  type: 'string',
  maxLength: NAME_MAX_LENGTH,
  pattern: `^ *[^\\s${HIDDEN}][^${HIDDEN}]*$`,
};

const follows =
  ({ minLength = 0, maxLength, pattern = '' }) =>
  (text) => {
    if (typeof text !== 'string') return false;
    const { length } = Array.from(text);
    return length >= minLength && length <= maxLength && new RegExp(pattern).test(text);
  };

export const isEmail = follows(emailSchema);
export const isPassword = follows(passwordSchema);
export const isName = follows(nameSchema);
export const isOtp = follows(otpSchema);

export const normaliseEmail = (text) => text.trim().toLowerCase();
