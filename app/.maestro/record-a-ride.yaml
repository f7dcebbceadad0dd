appId: app.radblatt
name: A ride outlasts a restart and is saved as a tour
---
- launchApp:
    clearState: true
    permissions:
      all: allow
- setLocation:
    latitude: 47.7267
    longitude: 10.3167
- tapOn: 'Record'
- tapOn: 'Start recording'
- tapOn:
    text: 'Record with the app open'
    optional: true
- travel:
    points:
      - 47.7267,10.3167
      - 47.7267,10.3207
    speed: 6
- stopApp
- launchApp
- assertVisible: 'Your ride is back'
- tapOn: 'Stop'
- tapOn: 'Save'
- assertVisible: 'Ride on .*'
