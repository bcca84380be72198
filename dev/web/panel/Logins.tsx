import type { Login } from './useDevServer';

export function Logins({ logins }: { logins: Login[] }) {
  return (
    <table>
      <thead>
        <tr>
          <th>Test login</th>
          <th>Latest mailed code</th>
        </tr>
      </thead>
      <tbody>
        {logins.map(({ role, email, displayName, code }) => (
          <tr key={email}>
            <td>
              <code>{email}</code>
              <small>
                {displayName}, {role}
              </small>
            </td>
            <td aria-live="polite">{code ? <code>{code}</code> : <small>None yet</small>}</td>
          </tr>
        ))}
      </tbody>
    </table>
  );
}
