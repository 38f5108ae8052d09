import 'react-native-get-random-values';

import React from 'react';
import { AppRegistry } from 'react-native';

import App from './App';
import { name as appName } from './app.json';
import { createPhonePlatform } from './src/platform/phone/phonePlatform';
import { createApplication } from './src/services/application';

// Created outside React so that a notification action works with no screen mounted.
const application = createApplication(createPhonePlatform());

const Root = () => <App application={application} />;

AppRegistry.registerComponent(appName, () => Root);
