import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CatalogueImage } from '../../../components/image/CatalogueImage';
import { useHeroFrame } from '../../../components/image/useHeroFrame';
import { useImageAspectRatio } from '../../../components/work/useImageAspectRatio';
import { useImageLabel } from '../../../components/work/useImageLabel';
import { WorkImage } from '../../../components/work/WorkImage';
import type { Place } from '../../../domain/catalogue/place';
import type { WorkSummary } from '../../../domain/catalogue/work';
import { useOpenWebUrl } from '../../../hooks/useOpenUrl';
import { useOpenWork } from '../../../hooks/useOpenWork';
import { formatWorkByline, formatWorkTitle } from '../../../i18n/workLabels';
import { Touchable } from '../../../ui/controls/Touchable';
import { CaptionLink } from '../CaptionLink';
import type { PhotographPicture, PlacePicture } from '../model/placePictures';

/** Leaves the title, the actions and the first sentence visible below a portrait format. */
const MAX_WINDOW_HEIGHT_FRACTION = 0.36;

interface PictureProps<Picture> {
  place: Place;
  picture: Picture;
  /** Called when the image cannot be loaded. */
  onMissing: () => void;
}

function LeadPhotograph({ place, picture, onMissing }: PictureProps<PhotographPicture>): ReactNode {
  const { t } = useTranslation();
  const openWebUrl = useOpenWebUrl();
  const { image, aspectRatio, author, licence, pageUrl } = picture;
  const frame = useHeroFrame(aspectRatio, MAX_WINDOW_HEIGHT_FRACTION);

  return (
    <>
      <CatalogueImage
        image={image}
        rendition="display"
        accessibilityLabel={t('place.photographOf', { name: place.name })}
        onMissing={onMissing}
        style={frame}
      />
      <CaptionLink
        label={t('place.photographCredit', { author, licence })}
        onPress={() => openWebUrl(pageUrl)}
      />
    </>
  );
}

function LeadWork({ place, picture: work, onMissing }: PictureProps<WorkSummary>): ReactNode {
  const { t } = useTranslation();
  const openWork = useOpenWork();
  const imageLabel = useImageLabel(work);
  const workAspectRatio = useImageAspectRatio(work);
  // A work that replaces the photograph takes its frame, so that the content below does not move.
  const aspectRatio = place.photograph?.aspectRatio ?? workAspectRatio;
  const frame = useHeroFrame(aspectRatio, MAX_WINDOW_HEIGHT_FRACTION);
  const caption = [formatWorkTitle(work, t), formatWorkByline(work, t)].filter(Boolean).join(' · ');

  return (
    <>
      <Touchable aria-label={imageLabel} onPress={() => openWork(work.id)} style={frame}>
        <WorkImage work={work} rendition="display" onMissing={onMissing} style={frame} />
      </Touchable>
      <CaptionLink label={caption} onPress={() => openWork(work.id)} />
    </>
  );
}

/** The picture at the top of a place's page, with its credit. */
export function LeadPicture({ picture, ...props }: PictureProps<PlacePicture>): ReactNode {
  return picture.kind === 'photograph' ? (
    <LeadPhotograph picture={picture} {...props} />
  ) : (
    <LeadWork picture={picture.image} {...props} />
  );
}
