import { useTranslation } from "react-i18next";
import { pickPicture } from "../device/pictures";
import { pickAgain } from "../state/createDrawing";
import { isPhotoMissing } from "../state/storedFiles";
import { MessagePage } from "./MessagePage";
import { useTask } from "./useTask";

/** Stands in place of a screen whose picture could not be loaded. */
export function PictureProblem({ id, error, onRetry }) {
  const { t } = useTranslation();
  const { run, isBusy } = useTask();

  async function pick() {
    const asset = await pickPicture();
    if (!asset) return;
    await pickAgain(id, asset);
    onRetry();
  }

  return isPhotoMissing(error) ? (
    <MessagePage
      icon="image-outline"
      title={t("errors.photoMissing")}
      message={t("picture.missingHelp")}
      action={{ label: t("picture.pickAgain"), disabled: isBusy, onPress: () => run(pick) }}
    />
  ) : (
    <MessagePage
      icon="alert-circle-outline"
      title={t("picture.failed")}
      message={t("picture.failedHelp")}
      action={{ label: t("common.tryAgain"), onPress: onRetry }}
    />
  );
}
