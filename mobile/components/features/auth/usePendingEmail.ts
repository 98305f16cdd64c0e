import { useEffect, useState } from 'react';

// Not a route parameter, which on web would leave the address in a shared browser's history.
let pendingEmail = '';

/** Passes `email` to the sign-in or sign-up form that mounts next. */
export function setPendingEmail(email: string): void {
  pendingEmail = email;
}

/** Returns the pending e-mail as of the first render, and clears it. */
export function usePendingEmail(): string {
  const [email] = useState(pendingEmail);
  useEffect(() => setPendingEmail(''), []);
  return email;
}
