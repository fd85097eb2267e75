"""Print the OpenAPI document: python -m apto.export_openapi"""

import json

from fastapi.openapi.utils import get_openapi

from apto.application import API_TITLE, API_VERSION, api_router

if __name__ == "__main__":
    print(json.dumps(get_openapi(title=API_TITLE, version=API_VERSION, routes=api_router.routes), indent=2))
