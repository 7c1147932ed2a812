FROM python:3.11-slim

ENV PYTHONUNBUFFERED=1 BACKUP_DIRECTORY=/var/lib/formcue
WORKDIR /app

COPY requirements.txt .
RUN pip install --no-cache-dir -r requirements.txt \
    && useradd --system --uid 999 formcue \
    && install --directory --owner formcue "$BACKUP_DIRECTORY"

COPY pyproject.toml .
COPY migrations migrations
COPY formcue formcue

USER formcue
VOLUME /var/lib/formcue
EXPOSE 8000
CMD ["uvicorn", "--factory", "formcue.main:create_app", "--host=0.0.0.0", "--ws-max-size=4096", "--timeout-keep-alive=75", "--timeout-graceful-shutdown=8"]
