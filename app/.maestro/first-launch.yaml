appId: app.radblatt
name: A fresh install opens on the map and reaches every tab
---
- launchApp:
    clearState: true
- assertVisible: '.*Get regions.*'
- tapOn:
    id: tab-Tours
- assertVisible: 'My tours'
- tapOn:
    id: tab-Store
- assertVisible: 'Map Store'
- tapOn:
    id: tab-Settings
- tapOn: 'Deutsch'
- assertVisible: 'Einheiten'
