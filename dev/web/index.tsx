import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Root } from '@/Root';
import { startCore } from '@/services/core';
import { serverAddress } from '@/services/serverAddress';
import { createBrowserDevice } from './browserDevice';
import { handLinkToRunningApp } from './browserSignIn';
import { SERVER_KEY } from './settings';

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
  const core = startCore(createBrowserDevice(serverUrl), serverUrl);
  registerRootComponent(() => <Root core={core} />);
}

void main();
