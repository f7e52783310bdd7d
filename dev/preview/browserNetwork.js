const OFFLINE_KEY = 'preview:offline';

/** Makes requests fail while the fake network is disconnected, and keeps that state on reload. */
export function blockRequestsWhileOffline(network, controls) {
  controls.setConnected(sessionStorage.getItem(OFFLINE_KEY) !== 'true');
  network.subscribe(isConnected => sessionStorage.setItem(OFFLINE_KEY, String(!isConnected)));

  window.XMLHttpRequest = class extends XMLHttpRequest {
    send(body) {
      if (controls.isConnected()) {
        super.send(body);
      } else {
        queueMicrotask(() => this.dispatchEvent(new ProgressEvent('error')));
      }
    }
  };
}
