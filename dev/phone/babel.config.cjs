module.exports = require('@radblatt/app/babel.config.cjs');
