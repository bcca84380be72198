/** The server's address as given in `setting`, checked, and without a final slash. */
export function serverAddress(setting: string, value: string | undefined) {
  const address = value?.trim().replace(/\/+$/, '') ?? '';
  if (!/^https?:\/\/[^\s/?#]+[^\s?#]*$/i.test(address)) {
    throw new Error(`${setting} must be the server's address, such as https://quoin.example.com.`);
  }
  return address;
}
