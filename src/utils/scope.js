/** Runs `work(temporary)`, then disposes of every Skia object that it passed through `temporary`. */
export function withScope(work) {
  const objects = [];
  try {
    return work((object) => {
      objects.push(object);
      return object;
    });
  } finally {
    objects.forEach((object) => object.dispose());
  }
}
