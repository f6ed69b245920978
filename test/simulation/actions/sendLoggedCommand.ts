import { sendCommand } from '@/lib/session/sendCommand';

/** Sends a command, and repeats it once when no response arrives, as a user does. */
export async function sendLoggedCommand(phone, name, input) {
  const { services } = phone.session;
  let response = await sendCommand(services, name, input);
  if (response.code === 'unreachable') {
    response = await sendCommand(services, name, input);
  }
  phone.logEvent(name, input, response.code ?? 'ok');
  return response;
}
