// Metro compiles stylesheets. Under Jest `className` stays a plain prop, so they are empty modules.
module.exports = {};
