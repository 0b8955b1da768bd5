import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { memo, useCallback } from "react";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { IconButton } from "../../components/IconButton";
import { Touchable } from "../../components/Touchable";
import { refreshThumbnail } from "../../state/renders";
import { useFileUri } from "../../state/storedFiles";
import { useHasFrames } from "../../state/timelapse";
import { colors, pt, radii, TOUCH_TARGET } from "../../utils/theme";

const DAY = { date: { year: "numeric", month: "short", day: "numeric" } };

function Tile({ width, picture, title, detail, onMenu, children, ...props }) {
  const { t } = useTranslation();
  return (
    <View style={{ width }}>
      <Touchable label={`${title}, ${detail}`} onLongPress={onMenu} style={styles.tile} {...props}>
        <View style={styles.picture}>{picture}</View>
        <View style={styles.words}>
          <AppText variant="button" numberOfLines={1}>
            {title}
          </AppText>
          <AppText variant="caption">{detail}</AppText>
        </View>
      </Touchable>
      <IconButton
        icon="ellipsis-horizontal"
        color={colors.muted}
        label={t("home.options")}
        accessibilityHint={title}
        onPress={onMenu}
        style={styles.menu}
      />
      {children}
    </View>
  );
}

export const DrawingTile = memo(function DrawingTile({ tile: drawing, width, onMenu }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id } = drawing;
  const hasRecording = useHasFrames(id);
  const uri = useFileUri(drawing.thumbPath);

  useFocusEffect(
    useCallback(() => {
      const refresh = new AbortController();
      // A drawing whose thumbnail cannot be made says why when it is opened.
      refreshThumbnail(id, { signal: refresh.signal }).catch(() => {});
      return () => refresh.abort();
    }, [id]),
  );

  const placeholder = uri === null && <Icon name="image-outline" size={40} color={colors.rail} />;
  return (
    <Tile
      testID="drawing-tile"
      width={width}
      picture={uri ? <Image source={{ uri }} resizeMode="contain" style={styles.thumbnail} /> : placeholder}
      title={drawing.title}
      detail={t("home.edited", { date: new Date(drawing.updatedAt), formatParams: DAY })}
      onPress={() => navigation.navigate("Trace", { id })}
      onMenu={() => onMenu(drawing)}
    >
      {hasRecording && (
        <IconButton
          backed
          icon="film-outline"
          label={t("timelapse.title")}
          accessibilityHint={drawing.title}
          onPress={() => navigation.navigate("Timelapse", { id })}
          style={styles.play}
        />
      )}
    </Tile>
  );
});

export function UnreadableTile({ tile, width, onMenu }) {
  const { t } = useTranslation();
  return (
    <Tile
      testID="unreadable-tile"
      width={width}
      picture={<Icon name="alert-circle-outline" size={40} color={colors.muted} />}
      title={t("home.unreadable")}
      detail={t(`home.${tile.problem}`)}
      onPress={() => onMenu(tile)}
      onMenu={() => onMenu(tile)}
    />
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: "stretch",
    justifyContent: "flex-start",
    overflow: "hidden",
    borderRadius: radii.tile,
    backgroundColor: colors.card,
  },
  picture: { aspectRatio: 1, alignItems: "center", justifyContent: "center", backgroundColor: colors.white },
  thumbnail: { width: "100%", height: "100%" },
  words: { padding: pt(10), paddingRight: TOUCH_TARGET - 8, gap: 2 },
  menu: { position: "absolute", right: 0, bottom: pt(6) },
  play: { position: "absolute", top: 6, right: 6 },
});
