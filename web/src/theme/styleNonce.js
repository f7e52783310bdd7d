import { setNonce } from 'get-nonce';

// Mantine, its scroll lock and FullCalendar each add a <style> element, which the content security
// policy accepts only with the response's nonce. FullCalendar reads it from the script element.
const nonce = document.querySelector('script[nonce]')?.nonce;
setNonce(nonce);

export function getStyleNonce() {
  return nonce;
}
