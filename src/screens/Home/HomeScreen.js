import { useEffect, useEffectEvent, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "../../components/AppText";
import { IconButton } from "../../components/IconButton";
import { MessagePage } from "../../components/MessagePage";
import { ProgressCard } from "../../components/ProgressCard";
import { Row } from "../../components/Row";
import { useCreateDrawing } from "../../components/useCreateDrawing";
import { pendingPicture, pickPicture } from "../../device/pictures";
import { createFromGallery } from "../../state/createDrawing";
import { useDrawings } from "../../state/drawingsStore";
import { loadStores, sweepStrayFiles } from "../../state/startUp";
import { colors, pt } from "../../utils/theme";
import { DrawingMenu } from "./DrawingMenu";
import { DrawingTile, UnreadableTile } from "./DrawingTile";
import { EmptyHome, StartPanel } from "./StartChoices";

const MARGIN = 16;
const GAP = 12;
const WIDEST_TILE = pt(210);

const newestFirst = (a, b) => Number(a.updatedAt < b.updatedAt) - Number(a.updatedAt > b.updatedAt);

/** Drawings, then the rows that could not be read, which have a `problem`. */
function useTiles() {
  const { records, unreadable } = useDrawings();
  return useMemo(() => {
    const drawings = Object.values(records).map((record) => record.drawing);
    return [...drawings.sort(newestFirst), ...unreadable];
  }, [records, unreadable]);
}

function useGalleryStart() {
  const { start } = useCreateDrawing();
  const [isImporting, setIsImporting] = useState(false);

  const startFrom = (choose) =>
    start(async () => {
      const asset = await choose();
      if (!asset) return null;
      setIsImporting(true);
      return createFromGallery(asset).finally(() => setIsImporting(false));
    }, "Edit");

  const resumeKilledPick = useEffectEvent(() => startFrom(pendingPicture));
  useEffect(() => void resumeKilledPick(), []);
  return { pick: () => startFrom(pickPicture), isImporting };
}

function Drawings({ navigation }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const tiles = useTiles();
  const { pick, isImporting } = useGalleryStart();
  const [menuTile, setMenuTile] = useState(null);

  useEffect(() => {
    const sweep = new AbortController();
    sweepStrayFiles(sweep.signal).catch(() => {});
    return () => sweep.abort();
  }, []);

  const columns = Math.max(2, Math.ceil((width - 2 * MARGIN) / (WIDEST_TILE + GAP)));
  const tileWidth = (width - 2 * MARGIN - (columns - 1) * GAP) / columns;
  const choices = {
    onGallery: pick,
    onFigures: () => navigation.navigate("Figures"),
    onLessons: () => navigation.navigate("Lessons"),
  };

  return (
    <View style={[styles.page, { paddingTop: insets.top }]}>
      <Row style={styles.header}>
        <AppText variant="largeTitle" role="heading" style={styles.title}>
          {t("home.title")}
        </AppText>
        <IconButton
          icon="settings-outline"
          label={t("settings.title")}
          onPress={() => navigation.navigate("Settings")}
        />
      </Row>
      {tiles.length === 0 ? (
        <EmptyHome {...choices} />
      ) : (
        <>
          <FlatList
            key={columns}
            data={tiles}
            numColumns={columns}
            initialNumToRender={Math.ceil(height / tileWidth)}
            windowSize={5}
            keyExtractor={(tile) => tile.id}
            renderItem={({ item }) => {
              const Tile = item.problem ? UnreadableTile : DrawingTile;
              return <Tile tile={item} width={tileWidth} onMenu={setMenuTile} />;
            }}
            columnWrapperStyle={styles.tileRow}
            contentContainerStyle={[styles.grid, { paddingBottom: insets.bottom + pt(170) }]}
          />
          <StartPanel {...choices} />
        </>
      )}
      {menuTile && <DrawingMenu tile={menuTile} onClose={() => setMenuTile(null)} />}
      {isImporting && <ProgressCard label={t("home.importing")} />}
    </View>
  );
}

export function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const hasFailed = useDrawings(({ status }) => status === "failed");
  if (!hasFailed) return <Drawings navigation={navigation} />;
  return (
    <MessagePage
      icon="alert-circle-outline"
      title={t("home.loadFailed")}
      message={t("home.loadFailedHelp")}
      action={{ label: t("common.tryAgain"), onPress: loadStores }}
    />
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  header: { paddingLeft: MARGIN + 4, paddingRight: 8, paddingVertical: pt(12) },
  title: { flex: 1 },
  grid: { paddingHorizontal: MARGIN, gap: GAP },
  tileRow: { gap: GAP },
});
