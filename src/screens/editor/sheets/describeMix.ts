import { getMixDurationSec, type MixScope } from '@/audio/render/renderMix';
import { formatDuration } from '@/components/formatDuration';
import type { Track } from '@/song/model';
import { getClipTracks } from '@/song/tracks';
import { formatClipCount } from '@/store/editor/addClipThunks';

import { formatPitchShift, formatTempo } from '../labels';

function joinNames(tracks: Track[]): string {
  return tracks.map((track) => track.name).join(', ');
}

function describeContent(scope: MixScope): string {
  if (scope.kind === 'selection') return formatClipCount(scope.clipIds.length);
  if (scope.kind === 'song') return 'The song as you hear it';
  const fileCount = getClipTracks(scope.song, scope.song.clips).length;
  return `${fileCount === 1 ? '1 file' : `${fileCount} files`} in a zip`;
}

function describeMuteAndSolo({ song, kind }: MixScope): string[] {
  const mutedTracks = song.tracks.filter((track) => track.muted);
  const soloedTracks = song.tracks.filter((track) => track.soloed);
  if (mutedTracks.length + soloedTracks.length === 0) return [];
  if (kind !== 'song') return ['Mute and solo are ignored.'];
  const lines = [];
  if (soloedTracks.length > 0) lines.push(`Soloed: ${joinNames(soloedTracks)}`);
  if (mutedTracks.length > 0) lines.push(`Muted and left out: ${joinNames(mutedTracks)}`);
  return lines;
}

interface MixDescription {
  summary: string;
  /** What makes the file differ from the plain song. */
  notes: string[];
}

export function describeMix(scope: MixScope): MixDescription {
  const { song } = scope;
  const notes = describeMuteAndSolo(scope);
  if (song.tempoBpm !== song.baseTempoBpm) {
    notes.push(`Changed tempo: ${formatTempo(song.tempoBpm)}, ${formatPitchShift(song)}`);
  }
  return {
    summary: `${formatDuration(getMixDurationSec(scope))} · ${describeContent(scope)}`,
    notes,
  };
}
