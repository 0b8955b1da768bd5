import AsyncStorage from "@react-native-async-storage/async-storage";
import { createRepository } from "./createRepository";
import { files } from "./files";

export const repository = createRepository({ rows: AsyncStorage, files });
