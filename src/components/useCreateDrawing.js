import { useNavigation } from "@react-navigation/native";
import { useTask } from "./useTask";

/** `start(create, screen)` makes one drawing, however often it is tapped, and opens it above Home. */
export function useCreateDrawing() {
  const navigation = useNavigation();
  const { run, isBusy } = useTask();

  const start = (create, screen) =>
    run(async () => {
      const id = navigation.isFocused() && (await create());
      if (!id || !navigation.isFocused()) return;
      const [home] = navigation.getState().routes;
      navigation.reset({ index: 1, routes: [home, { name: screen, params: { id } }] });
    });

  return { start, isBusy };
}
