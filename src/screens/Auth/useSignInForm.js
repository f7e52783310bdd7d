import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useSubmission } from '../../hooks/useSubmission';
import { selectLastEmail, selectSignOutReason } from '../../store/auth/authSlice';
import { verifyPassword } from '../../store/auth/signInThunks';
import { selectIsOnline } from '../../store/connectivitySlice';

const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

function validateCredentials({ email, password }) {
  return {
    email: EMAIL_PATTERN.test(email) ? null : 'Enter an email like name@practice.com.au',
    password: password === '' ? 'Enter your password' : null,
  };
}

export function useSignInForm() {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const signOutReason = useSelector(selectSignOutReason);
  const [email, setEmail] = useState(useSelector(selectLastEmail));
  const [password, setPassword] = useState('');
  const [isValidated, setIsValidated] = useState(false);
  const { submit, isSubmitting, error } = useSubmission();

  const credentials = { email: email.trim(), password };
  const fieldErrors = validateCredentials(credentials);

  function submitForm() {
    setIsValidated(true);
    if (!fieldErrors.email && !fieldErrors.password) {
      submit(() => dispatch(verifyPassword(credentials)));
    }
  }

  return {
    email,
    setEmail,
    password,
    setPassword,
    fieldErrors: isValidated ? fieldErrors : {},
    signOutReason: isValidated ? null : signOutReason,
    error: isOnline ? error : { code: 'offline' },
    isSubmitting,
    submitForm,
  };
}
