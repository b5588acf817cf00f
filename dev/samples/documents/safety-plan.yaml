# A model-written sample, not an official document. The format is that of contract.yaml.
id: sample-safety-plan
title: { en: Sample Site Safety Plan, zhHant: 地盤安全計劃書（樣本 Sample） }
institution: Sample Contractor
docType: guidance
language: zh-Hant
versions:
  - { key: v1, label: 第一版, issued: '2025-10-06' }
parts:
  - title: 第1部 安全管理
    clauses:
      - heading: 安全政策
        subclauses:
          - 本計劃書按合約要求編製，適用於地盤內所有僱員、分判商及訪客。
          - 項目經理須每月檢討本計劃書，並在施工方法改變後七天內作出修訂。
      - heading: 安全組織
        subclauses:
          - 承建商須聘用一名全職註冊安全主任，並為每個工作區委派安全督導員。
          - 地盤安全委員會每月開會一次，會議紀錄須張貼於地盤入口。
      - heading: 安全訓練
        subclauses:
          - 工人首次進入地盤前，須出示有效的平安卡及工人註冊證，並完成入職安全訓練。
          - 管工須於每天開工前主持危險識別活動，並每星期舉行一次工地座談會。
      - heading: 個人防護裝備
        subclauses:
          - 任何人在地盤內均須配戴連下頷帶的安全帽，並穿着安全鞋及反光衣。
  - title: 第2部 高風險工序
    clauses:
      - heading: 竹棚架
        subclauses:
          - 承建商須搭建竹棚架及工作平台，並由合資格的人在場監督。
          - text: 棚架須在下列時間接受檢查，檢查報告須掛在棚架的當眼處：
            items: [首次使用之前；, 其後每十四天；及, 颱風或暴雨過後。]
          - 棚網及帆布須具阻燃性能。任何人不得擅自拆除連牆器。
      - heading: 高處工作
        subclauses:
          - 樓邊、升降機槽及樓面孔洞須設有穩固的護欄及底護板。
          - 如無法設置工作平台，工人須配戴全身式安全帶，並把安全帶繫於獨立救生繩。
      - heading: 吊運作業
        subclauses:
          - 塔式起重機及吊索須具備有效的檢驗證明書，並標明安全操作負荷。
          - 吊運區須予圍封，由訊號員指揮；吊運期間任何人不得停留在吊物下方。
      - heading: 密閉空間
        subclauses:
          - 進入沙井或水缸之前，須完成危險評估、氣體測試及通風，並取得工作許可證。
          - 入口須有一名人員留守，並備有呼吸器具及救援三腳架。
      - heading: 挖掘及混凝土工程
        subclauses:
          - 挖掘前須探測地下電纜及喉管。坑邊一米範圍內不得堆放物料。
          - 澆灌混凝土之前，工程師須檢查模板及臨時支架，並簽發加載許可證。
  - title: 第3部 健康及應變
    clauses:
      - heading: 防火
        subclauses:
          - 地盤全面禁止吸煙。燒焊等熱工序須先取得許可，並在旁放置滅火筒。
      - heading: 預防中暑
        subclauses:
          - 工作暑熱警告生效期間，承建商須安排額外休息時間，並提供飲用水及有蓋休息處。
      - heading: 意外呈報
        subclauses:
          - 發生意外或危險事故後，管工須立即安排急救、保持現場原狀並通知安全主任。
          - 安全主任須於三天內完成調查報告，列明成因及改善措施。
