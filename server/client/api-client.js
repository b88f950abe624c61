class RefusedError extends Error {
  constructor(call, {status, body}) {
    super(`${call} answered ${status}: ${JSON.stringify(body)}`);
    Object.assign(this, {status, refusal: body.error});
  }
}

function encode(body) {
  if (body === undefined || body instanceof FormData) return {body};
  return {
    body: JSON.stringify(body),
    headers: {'content-type': 'application/json'},
  };
}

/**
 * Calls the API as the holder of `token`. `send` resolves with any answer; the
 * verbs resolve with the body of a success, and reject otherwise.
 */
export function apiClient(origin, token, transport = fetch) {
  async function send(method, path, content, extraHeaders) {
    const {body, headers} = encode(content);
    const url = `${origin}/api${path.replace(/^\/api(?=\/)/, '')}`;
    const authorization = token && {authorization: `Bearer ${token}`};
    const response = await transport(url, {
      method,
      body,
      headers: {...headers, ...authorization, ...extraHeaders},
    });
    const type = response.headers.get('content-type') ?? '';
    const reader = type.includes('json')
      ? 'json'
      : /^(image|video)/.test(type)
        ? 'arrayBuffer'
        : 'text';
    const {status, ok} = response;
    return {
      status,
      ok,
      headers: response.headers,
      body: await response[reader](),
    };
  }

  const verb = (method) => async (path, content, headers) => {
    const answer = await send(method, path, content, headers);
    if (!answer.ok) throw new RefusedError(`${method} ${path}`, answer);
    return answer.body;
  };

  /** Every item of a list, over all its pages. */
  async function list(path) {
    const items = [];
    const joint = path.includes('?') ? '&' : '?';
    for (let suffix = ''; ;) {
      const page = await verb('GET')(path + suffix);
      items.push(...page.items);
      if (!page.next) return items;
      suffix = `${joint}cursor=${encodeURIComponent(page.next)}`;
    }
  }

  /** Uploads bytes or a Blob, and resolves with the file's url. */
  async function upload(bytes, type = 'image/png') {
    const form = new FormData();
    form.append('file', new Blob([bytes], {type}), 'upload');
    return (await verb('POST')('/files', form)).url;
  }

  return {
    token,
    send,
    list,
    upload,
    get: verb('GET'),
    post: verb('POST'),
    put: verb('PUT'),
    patch: verb('PATCH'),
    delete: verb('DELETE'),
  };
}
