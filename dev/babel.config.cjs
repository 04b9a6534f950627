module.exports = require('@hongdee/mobile/babel.config');
