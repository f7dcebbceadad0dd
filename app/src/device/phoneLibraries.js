// The only file that imports libraries which exist on phones alone. The entry point hands them to
// createDevice; everything else reaches them through the adapters.
import 'react-native-get-random-values';
import * as fs from '@dr.pogodin/react-native-fs';
import notifee from '@notifee/react-native';
import asyncStorage from '@react-native-async-storage/async-storage';
import netInfo from '@react-native-community/netinfo';
import * as documentPicker from '@react-native-documents/picker';
import * as keepAwake from '@sayem314/react-native-keep-awake';
import axios from 'axios';
import {
  AppState,
  Linking,
  NativeEventEmitter,
  NativeModules,
  Platform,
  Vibration,
} from 'react-native';
import compassHeading from 'react-native-compass-heading';
import buildSettings from 'react-native-config';
import geolocation from 'react-native-geolocation-service';
import * as imagePicker from 'react-native-image-picker';
import * as localize from 'react-native-localize';
import MapView, { Circle, Marker, Polyline, UrlTile } from 'react-native-maps';
import permissions from 'react-native-permissions';
import share from 'react-native-share';
import sqlite from 'react-native-sqlite-storage';
import * as zip from 'react-native-zip-archive';

export const phoneLibraries = {
  os: Platform.OS,
  osVersion: Platform.Version,
  buildSettings,
  appState: AppState,
  asyncStorage,
  axios,
  billing: NativeModules.RadblattBilling,
  billingEvents: new NativeEventEmitter(NativeModules.RadblattBilling),
  compassHeading,
  documentPicker,
  fs,
  geolocation,
  imagePicker,
  keepAwake,
  linking: Linking,
  localize,
  maps: { MapView, Circle, Marker, Polyline, UrlTile },
  netInfo,
  notifee,
  permissions,
  share,
  sqlite,
  vibration: Vibration,
  zip,
};
