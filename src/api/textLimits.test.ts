import openApi from '../../server/openapi.json';
import { TEXT_LIMITS } from './textLimits';

it('has the limits of the OpenAPI file', () => {
  const { schemas } = openApi.components;

  expect(TEXT_LIMITS).toEqual({
    learnerText: schemas.WritingRequest.properties.text.maxLength,
    question: schemas.ExplanationRequest.properties.question.maxLength,
    reportComment: schemas.ReportRequest.properties.comment.maxLength,
  });
});
