// Evaluated first: it removes the launch options from the URL before the router reads it.
import './preview/launchOptions';
import '@expo/metro-runtime';
import { registerApp } from '../src/registerApp';
import { DevShell } from './panel/DevShell';
import { devServices } from './preview/devServices';

registerApp(() => devServices, DevShell);
