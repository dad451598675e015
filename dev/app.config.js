// The app's own config, with its asset paths seen from this folder.
module.exports = JSON.parse(JSON.stringify(require('../app.json')).replaceAll('"./', '"../'));
