# From the repository root: docker build --file infra/Dockerfile --tag ebbkey .

FROM node:22-slim AS build
WORKDIR /app
COPY . .
# The root's install script patches the phone's libraries, which are not installed here.
RUN npm ci --ignore-scripts --include-workspace-root -w apps/api -w apps/recipient -w apps/web
RUN npm run build -w apps/api -w apps/recipient -w apps/web

# The server's bundles include their dependencies, so this stage needs no node_modules.
FROM node:22-slim
WORKDIR /app
ENV NODE_ENV=production
COPY --from=build /app/package.json package.json
COPY --from=build /app/apps/api/dist apps/api/dist
COPY --from=build /app/apps/recipient/dist apps/recipient/dist
COPY --from=build /app/apps/web/dist apps/web/dist
COPY --from=build /app/infra/migrations infra/migrations
USER node
EXPOSE 8080
# Not `npm start`, so that SIGTERM reaches the server.
CMD ["node", "apps/api/dist/main.js"]
