import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { createRef, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { WebView } from "react-native-webview";
import { create } from "zustand";
import ENCODER_PAGE from "./build/encoderPage.json";
import { createPageEncoder, PAGE_URL } from "./pageEncoder";

const SOURCE = { html: ENCODER_PAGE, baseUrl: PAGE_URL };
// The WebView hands whatever is not on this list to the system's browser, so all is listed and refused below.
const EVERY_ORIGIN = ["*"];
const KEEP_AWAKE_TAG = "video-export";

const useOpenPage = create(() => ({ page: null }));
let pagesOpened = 0;

function openPage(listeners) {
  const page = { ...listeners, key: ++pagesOpened, webView: createRef() };
  useOpenPage.setState({ page });
  // A long export outlasts the screen's time-out, and a sleeping phone takes its encoder away.
  activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(() => {});
  return {
    postMessage: (text) => page.webView.current.postMessage(text),
    close() {
      useOpenPage.setState({ page: null });
      deactivateKeepAwake(KEEP_AWAKE_TAG).catch(() => {});
    },
  };
}

export const createEncoder = () => createPageEncoder(openPage);

const losePage = () => useOpenPage.getState().page?.onLost(new Error("The encoder page is gone"));

/** Holds the hidden WebView in which a phone encodes, for as long as an export runs. */
export function VideoEncoderHost() {
  const { page } = useOpenPage();
  useEffect(() => losePage, []);
  if (!page) return null;

  const { key, webView, onMessage } = page;
  return (
    <View style={styles.hidden} aria-hidden>
      <WebView
        key={key}
        ref={webView}
        source={SOURCE}
        originWhitelist={EVERY_ORIGIN}
        onShouldStartLoadWithRequest={({ url }) => url === PAGE_URL}
        onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
        onError={losePage}
        onRenderProcessGone={losePage}
        onContentProcessDidTerminate={losePage}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // It keeps a size and a place on screen, or the system would suspend its page.
  hidden: { position: "absolute", width: 1, height: 1, opacity: 0, pointerEvents: "none" },
});
