appId: app.radblatt
name: Without the location permission, Record explains and starts nothing
---
- launchApp:
    clearState: true
    permissions:
      all: deny
- tapOn: 'Record'
# Android asks once more.
- tapOn:
    text: 'Don.t allow'
    optional: true
- assertVisible: 'Open settings'
- tapOn: 'Not now'
- assertNotVisible: 'Stop'
