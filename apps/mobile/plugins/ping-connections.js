const { CodeGenerator, withMainApplication } = require('expo/config-plugins');

// Over HTTP/2, giving up on a request resets only its stream, so OkHttp would use a dead connection for ever.
// With pings it drops one that has left a ping unanswered for this long, which no link that works does.
const PING_SECONDS = 10;

const PROVIDER = 'com.facebook.react.modules.network.OkHttpClientProvider';
const KOTLIN = `    ${PROVIDER}.setOkHttpClientFactory {
      ${PROVIDER}.createClientBuilder()
        .pingInterval(${PING_SECONDS}L, java.util.concurrent.TimeUnit.SECONDS)
        .build()
    }`;

module.exports = function pingConnections(config) {
  return withMainApplication(config, (mod) => {
    // Before React Native loads, as a client that it has already made stays as it is.
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: KOTLIN,
      anchor: /super\.onCreate\(\)/,
      offset: 1,
      tag: 'ping-connections',
      comment: '//',
    }).contents;
    return mod;
  });
};
