/** Defines appendSegments(video, urls) in a page: a minimal player with a blob: source. */
export const PLAYER_SCRIPT = `<script>
  async function appendSegments(video, urls) {
    const mediaSource = new MediaSource();
    video.src = URL.createObjectURL(mediaSource);
    await new Promise(resolve => (mediaSource.onsourceopen = resolve));
    const sourceBuffer = mediaSource.addSourceBuffer('video/mp4; codecs="avc1.64001f"');
    for (const url of urls) {
      sourceBuffer.appendBuffer(await (await fetch(url)).arrayBuffer());
      await new Promise(resolve => (sourceBuffer.onupdateend = resolve));
    }
  }
</script>`;
