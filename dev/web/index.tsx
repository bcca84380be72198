import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Root } from '@/Root';
import { startCore } from '@/core';
import { serverAddress } from '@/services/serverAddress';
import { createBrowserDevice } from './browserDevice';
import { handLinkToRunningApp } from './browserSignIn';
import { Workbench } from './panel/Workbench';
import { NETWORK_EVENT, SERVER_KEY } from './settings';
import './coveredScreens.css';

const WIDE_ENOUGH_FOR_PANEL = 920;

function chooseServer() {
  const given = new URLSearchParams(location.search).get('server');
  const chosen = given ?? localStorage.getItem(SERVER_KEY) ?? 'http://localhost:4100';
  const serverUrl = serverAddress('?server=', chosen);
  localStorage.setItem(SERVER_KEY, serverUrl);
  return serverUrl;
}

async function main() {
  if (await handLinkToRunningApp()) return;
  const serverUrl = chooseServer();
  if (window === window.top && window.innerWidth >= WIDE_ENOUGH_FOR_PANEL) {
    registerRootComponent(() => <Workbench serverUrl={serverUrl} />);
    return;
  }
  const core = startCore(createBrowserDevice(serverUrl), serverUrl);
  window.addEventListener(NETWORK_EVENT, core.connection.probe);
  registerRootComponent(() => <Root core={core} />);
}

void main();
