// The part of Meta's JavaScript SDK that Embedded Signup uses.
window.FB = {
  init() {},
  login(callback, options) {
    const query = new URLSearchParams({ config_id: options.config_id, ...options.extras });
    window.addEventListener('message', function handleResult({ data }) {
      if (data.type === 'FB_LOGIN_RESULT') {
        window.removeEventListener('message', handleResult);
        callback({ authResponse: data.code ? { code: data.code } : null });
      }
    });
    window.open(`{{ signup_url }}?${query}`, '_blank', 'popup,width=420,height=640');
  },
};
window.fbAsyncInit();
