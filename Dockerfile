FROM node:22-slim AS web
WORKDIR /source
COPY package.json package-lock.json .npmrc ./
RUN npm ci --ignore-scripts
COPY src src
COPY web web
RUN npm run build:web

FROM python:3.11-slim
WORKDIR /opt/stillnote
COPY server/requirements.lock ./
RUN pip install --no-cache-dir --requirement requirements.lock
COPY server/pyproject.toml server/alembic.ini ./
COPY server/migrations migrations
COPY server/stillnote stillnote
# Editable, because the package finds alembic.ini and the migrations beside itself.
RUN pip install --no-cache-dir --no-deps --editable . \
    && useradd --uid 10001 --no-create-home stillnote \
    && install --directory --owner stillnote --mode 700 /data/keys /data/documents
COPY --from=web /source/build/web web

ENV KEY_DIRECTORY=/data/keys \
    DOCUMENT_DIRECTORY=/data/documents \
    WEB_APP_DIRECTORY=/opt/stillnote/web \
    LISTEN_HOST=0.0.0.0 \
    PYTHONUNBUFFERED=1
USER 10001
EXPOSE 8000
ENTRYPOINT ["stillnote"]
CMD ["serve"]
