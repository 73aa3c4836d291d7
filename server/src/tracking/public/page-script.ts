import { HEARTBEAT_MS, LIVE_PATH } from '@lorrybook/domain/tracking/live';

/**
 * Keeps a tracking page current. The server draws everything, so this only fetches the page
 * again when the live connection says that it would differ, and once a minute for the ages.
 */
export const PAGE_SCRIPT = `
const id = document.querySelector('[data-follow]')?.dataset.follow;
const view = () => document.getElementById('view');
let asked = 0, failures = 0, socket, timer;
async function redraw() {
  const turn = ++asked;
  try {
    const response = await fetch('/t/' + id);
    const page = new DOMParser().parseFromString(await response.text(), 'text/html');
    const next = page.getElementById('view');
    if (turn !== asked || !next || next.isEqualNode(view())) return;
    view().replaceWith(next);
    document.title = page.title;
  } catch {}
}
function retry() {
  document.body.className = '';
  clearTimeout(timer);
  timer = setTimeout(connect, Math.min(15000, 500 * 2 ** failures++) * (0.5 + Math.random()));
}
function connect() {
  if (socket) { socket.onclose = null; socket.close(); }
  const expectBeat = () => { clearTimeout(timer); timer = setTimeout(retry, ${2.5 * HEARTBEAT_MS}); };
  expectBeat();
  socket = new WebSocket(location.origin.replace('http', 'ws') + '${LIVE_PATH}');
  socket.onopen = () => socket.send(JSON.stringify({ type: 'follow', consignmentId: id }));
  socket.onclose = retry;
  socket.onmessage = ({ data }) => {
    const { type, lastCity, lastSeenAt } = JSON.parse(data);
    failures = 0;
    expectBeat();
    document.body.className = 'live';
    const isSame = type === 'seen' && view().dataset.seen === lastSeenAt.slice(0, 16) + (lastCity ?? '');
    if (type !== 'beat' && !isSame) redraw();
  };
}
if (id) {
  connect();
  addEventListener('online', connect);
  document.addEventListener('visibilitychange', () => document.hidden || redraw());
  setInterval(() => document.hidden || redraw(), 60000);
}`;
