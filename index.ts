import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { startCore } from '@/core';
import { Root } from '@/Root';
import { createExpoDevice } from '@/services/device/expoDevice';
import { serverAddress } from '@/services/serverAddress';

const serverUrl = serverAddress('EXPO_PUBLIC_SERVER_URL', process.env.EXPO_PUBLIC_SERVER_URL);

// Started outside React: Android can mount the root again, and two queues must never share a store.
const core = startCore(createExpoDevice(serverUrl), serverUrl);

registerRootComponent(() => createElement(Root, { core }));
