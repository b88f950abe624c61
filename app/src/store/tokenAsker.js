const REGISTER = '/auth/register';

/** Gives `askForToken(path, body)`. A guest has no Idempotency-Key, so signing in tells whether an unanswered registration worked. */
export function tokenAsker(request) {
  const unanswered = new Set();
  const post = (path, body) => request({method: 'POST', path, body});
  return (path, body) =>
    post(path, body).catch((error) => {
      if (path !== REGISTER) throw error;
      if (error.code === 'offline') unanswered.add(body.email);
      if (!unanswered.has(body.email)) throw error;
      return post('/auth/sign-in', body).catch(() => Promise.reject(error));
    });
}
