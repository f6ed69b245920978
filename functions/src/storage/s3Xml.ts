import { XMLParser } from 'fast-xml-parser';
import { array, number, object, string } from 'yup';

import type { StoredPart } from '@/domain/services/objectStorage';

const parser = new XMLParser({
  // An upload id can look like a number.
  parseTagValue: false,
  // Go servers write an ETag's quotes as the numeric entity `&#34;`.
  htmlEntities: true,
  isArray: (tagName) => tagName === 'Part' || tagName === 'Upload',
});

const partListSchema = array(
  object({
    PartNumber: number().required(),
    Size: number().required(),
    ETag: string().required(),
  })
).default([]);

const uploadListSchema = array(
  object({ UploadId: string().required() })
).default([]);

export function parseErrorCode(xml: string): string | null {
  return parser.parse(xml).Error?.Code ?? null;
}

export function parseUploadId(xml: string): string {
  return string()
    .label('UploadId')
    .required()
    .validateSync(parser.parse(xml).InitiateMultipartUploadResult?.UploadId);
}

export function parseOpenUploadIds(xml: string): string[] {
  return uploadListSchema
    .validateSync(parser.parse(xml).ListMultipartUploadsResult.Upload)
    .map((upload) => upload.UploadId);
}

/** SeaweedFS lists a part once for each time that it was sent. */
export function parseStoredParts(xml: string): StoredPart[] {
  const parts = partListSchema
    .validateSync(parser.parse(xml).ListPartsResult.Part)
    .map((part) => ({
      partNumber: part.PartNumber,
      bytes: part.Size,
      etag: part.ETag,
    }));
  return [...new Map(parts.map((part) => [part.partNumber, part])).values()];
}

export function buildCompletionXml(parts: StoredPart[]): string {
  const elements = parts.map(
    ({ partNumber, etag }) =>
      `<Part><PartNumber>${partNumber}</PartNumber><ETag>${etag}</ETag></Part>`
  );
  return `<CompleteMultipartUpload>${elements.join('')}</CompleteMultipartUpload>`;
}
