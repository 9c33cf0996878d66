// Reloads the top page, and with it the phone's iframe, when Metro reports an edit.
const connectLiveReload = () => {
  const socket = new WebSocket(`ws://${window.location.host}/hot`);
  const entryPoints = [document.querySelector('script[src*=".bundle"]').src];

  socket.addEventListener('open', () =>
    socket.send(JSON.stringify({ type: 'register-entrypoints', entryPoints })),
  );
  socket.addEventListener('message', ({ data }) => {
    const { type, body } = JSON.parse(data);
    if (type === 'error') {
      console.error(body.message);
    }
    if (type === 'update' && body.modified.length > 0) {
      window.location.reload();
    }
  });
};

if (!window.frameElement) {
  connectLiveReload();
}
