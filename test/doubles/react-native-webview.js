import { Buffer } from "node:buffer";
import { useEffect, useImperativeHandle, useState } from "react";
import { Platform, View } from "react-native";

const HEADER_LENGTH = 32;

/** Answers as the encoder page does. Its placeholder file is the frames in a row, under a header written last. */
function createPage(props) {
  let end = HEADER_LENGTH;
  let frames = 0;
  const part = (position, base64) => ({ position, base64 });
  const steps = {
    start: () => [],
    addFrame(base64) {
      const position = end;
      end += Buffer.byteLength(base64, "base64");
      frames += 1;
      return [part(position, base64)];
    },
    finish: () => [part(0, btoa(`placeholder of ${frames} frames`.padEnd(HEADER_LENGTH)))],
  };

  async function send(message) {
    await null;
    if (double.pages.has(page) && !double.isSilent) props.onMessage({ nativeEvent: { data: JSON.stringify(message) } });
  }

  const page = {
    props,
    load() {
      const url = props.source.baseUrl ?? "about:blank";
      // Only iOS asks before loading inline HTML.
      if (Platform.OS === "android" || (props.onShouldStartLoadWithRequest?.({ url }) ?? true)) send({ parts: [] });
    },
    postMessage(text) {
      const { step, input } = JSON.parse(text);
      const hasEncoder = double.canEncode && props.source.baseUrl?.startsWith("https:");
      send(
        step === "addFrame" && !hasEncoder ? { error: "VideoEncoder is not supported" } : { parts: steps[step](input) },
      );
    },
    killProcess() {
      double.pages.delete(page);
      props[Platform.OS === "ios" ? "onContentProcessDidTerminate" : "onRenderProcessGone"]?.({ nativeEvent: {} });
    },
  };
  return page;
}

export function WebView({ ref, ...props }) {
  const [page] = useState(() => createPage(props));
  useImperativeHandle(ref, () => ({ postMessage: page.postMessage }));
  useEffect(() => {
    double.pages.add(page);
    page.load();
    return () => void double.pages.delete(page);
  }, [page]);
  return <View />;
}

export const double = {
  reset() {
    /** The pages that are alive, each with its `props` and `killProcess()`. */
    double.pages = new Set();
    double.canEncode = true;
    /** A silent page never answers. */
    double.isSilent = false;
  },
};

double.reset();
