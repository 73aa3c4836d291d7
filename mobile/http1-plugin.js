const { withMainApplication } = require('expo/config-plugins');

const PROVIDER = 'com.facebook.react.modules.network.OkHttpClientProvider';
const AFTER = 'super.onCreate()';
const SET_UP = `
    ${PROVIDER}.setOkHttpClientFactory {
      ${PROVIDER}.createClientBuilder(this)
        .protocols(listOf(okhttp3.Protocol.HTTP_1_1))
        .build()
    }`;

/**
 * React Native's Android client has no timeouts and no pings, and aborting an HTTP/2 call ends
 * only its stream, so every retry would go down the same dead connection. Over HTTP/1.1 an abort
 * closes the socket.
 */
module.exports = (config) =>
  withMainApplication(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(SET_UP))
      mod.modResults.contents = contents.replace(AFTER, AFTER + SET_UP);
    return mod;
  });
