export const PASSWORD_ERRORS = {
  invalid_credentials: 'That isn’t your current password.',
  account_locked: 'Too many wrong attempts. Try again in 15 minutes.',
};
